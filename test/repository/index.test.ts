import {describeSuites} from '../support/describeSuites';

describeSuites(__dirname);
