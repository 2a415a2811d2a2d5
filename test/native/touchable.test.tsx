import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {Touchable} from '../../components/generic/Touchable';

afterEach(() => jest.restoreAllMocks());

// A borderless background ripple takes the view's background with it.
it.each([24, 27, 28, 36])(
  'draws a bounded foreground ripple on Android API %i',
  apiLevel => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.replaceProperty(TouchableRipple, 'supported', true);

    render(<Touchable onPress={jest.fn()} />);

    const {props} = screen.getByRole('button');
    expect(props.nativeBackgroundAndroid).toBeUndefined();
    expect(props.nativeForegroundAndroid).toMatchObject({borderless: false});
  },
);
