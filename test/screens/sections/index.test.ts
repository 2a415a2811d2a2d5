// Its hooks must apply to every suite, not only to the first that imports it.
import '../../support/app';
import {describeSuites} from '../../support/describeSuites';

describeSuites(__dirname);
