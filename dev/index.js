import { registerRootComponent } from 'expo';
import { PhoneFrame, isWideWindow } from './preview/PhoneFrame';
import { PreviewApp } from './preview/PreviewApp';

registerRootComponent(isWideWindow() ? PhoneFrame : PreviewApp);
