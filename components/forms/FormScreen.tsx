import type {ReactNode} from 'react';

import {LoadingState} from '../generic/QueryView';
import {Screen, type ScreenProps} from '../generic/Screen';
import {ScrollBody} from '../generic/ScrollBody';
import {SaveError} from './SaveError';

interface FormScreenProps extends Pick<
  ScreenProps,
  'title' | 'backIcon' | 'rightActions'
> {
  form: {isLoading: boolean; saveError: string | null};
  /** A change of this value scrolls to the top. */
  scrollResetKey?: string;
  buttons: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  form,
  backIcon = 'close',
  scrollResetKey,
  buttons,
  children,
  ...screenProps
}: FormScreenProps) {
  // Anything typed before the draft has loaded would compete with it.
  if (form.isLoading) {
    return (
      <Screen title={screenProps.title} backIcon={backIcon}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      backIcon={backIcon}
      hasFields
      footer={
        <>
          <SaveError message={form.saveError} />
          {buttons}
        </>
      }>
      <ScrollBody resetKey={scrollResetKey}>{children}</ScrollBody>
    </Screen>
  );
}
