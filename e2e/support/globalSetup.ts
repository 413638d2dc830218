import {buildBrowserApp} from '../../dev/harness/appPreview';

export default buildBrowserApp;
