// Every designed state, by name. Each function takes the app driver and leaves the state on screen.
module.exports = {
  ...require('./libraryStates'),
  ...require('./cameraStates'),
  ...require('./samplerStates'),
  ...require('./paletteStates'),
  ...require('./settingsStates')
};
