import {createBrowserDevice} from './browserDevice';
import {startPreview} from './start';

startPreview(createBrowserDevice());
