async function openCardMenu(app) {
  await app.open('fixture=demo');
  await app.tapButton('Options for Studio brushes');
}

async function openReferences(app) {
  await app.open('fixture=demo');
  await app.tapButton('See all 5');
}

async function selectPhotos(app, photoCount = 2) {
  await openReferences(app);
  await app.tapButton('Select');
  for (let index = 0; index < photoCount; index += 1)
    await app.page.getByRole('checkbox').nth(index).tap();
}

module.exports = {
  'library-empty': (app) => app.open(),
  'library-references-only': (app) => app.open('fixture=references'),
  'library-filled': (app) => app.open('fixture=demo'),
  'library-long-name': (app) => app.open('fixture=edgeCases'),
  async 'library-no-match'(app) {
    await app.open('fixture=demo');
    await app.page.getByRole('searchbox').fill('ochre');
  },
  'library-card-menu': openCardMenu,
  async 'library-rename'(app) {
    await openCardMenu(app);
    await app.tapButton('Rename');
  },
  async 'library-delete'(app) {
    await openCardMenu(app);
    await app.tapButton('Delete');
  },
  'library-unreadable-row': (app) => app.open('fixture=corruptRow'),
  'library-unreadable-storage': (app) => app.open('storage=unreadable'),
  async 'library-save-failed'(app) {
    await app.open('fixture=demo&storage=full');
    await app.tapButton('Options for Studio brushes', 'Duplicate');
  },
  'references-filled': openReferences,
  'references-selecting': selectPhotos,
  async 'references-delete'(app) {
    await selectPhotos(app);
    await app.tapButton('Delete 2 photos');
  },
  async 'references-empty'(app) {
    await selectPhotos(app, 5);
    await app.tapButton('Delete 5 photos', 'Delete');
  },
  async 'references-file-missing'(app) {
    await app.open('fixture=edgeCases');
    await app.tapButton('See all 2');
  }
};
