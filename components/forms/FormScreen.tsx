import type {ReactNode} from 'react';

import {Screen, type ScreenProps} from '../generic/Screen';
import {ScrollBody} from '../generic/ScrollBody';
import {SaveError} from './SaveError';

interface FormScreenProps extends Pick<ScreenProps, 'title' | 'rightActions'> {
  saveError: string | null;
  buttons: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  saveError,
  buttons,
  children,
  ...screenProps
}: FormScreenProps) {
  return (
    <Screen
      {...screenProps}
      backIcon="close"
      footer={
        <>
          <SaveError message={saveError} />
          {buttons}
        </>
      }>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
