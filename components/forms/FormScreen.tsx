import type {ReactNode} from 'react';

import {LoadingState} from '../generic/QueryView';
import {Screen, type ScreenProps} from '../generic/Screen';
import {ScrollBody} from '../generic/ScrollBody';
import {SaveError} from './SaveError';

interface FormScreenProps extends Pick<ScreenProps, 'title' | 'rightActions'> {
  form: {isLoading: boolean; saveError: string | null};
  buttons: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  form,
  buttons,
  children,
  ...screenProps
}: FormScreenProps) {
  // Anything typed before the draft has loaded would compete with it.
  if (form.isLoading) {
    return (
      <Screen title={screenProps.title} backIcon="close">
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      backIcon="close"
      footer={
        <>
          <SaveError message={form.saveError} />
          {buttons}
        </>
      }>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
