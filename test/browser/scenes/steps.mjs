import {setPreviewOption} from '../support/pageState.mjs';

// Each step is a function of the driver in support/appDriver.mjs.

export const pressControl = (key, values) => app =>
  app.pressControl(key, values);

/** Presses the control that shows a text which starts with `prefix`. */
export const pressRecord = prefix => app =>
  app.pressControl({text: `${prefix}*`});

export const openTab = name => app =>
  app.openTab(name === 'Hazards' ? 'hazards.listTitle' : `events.tab.${name}`);

export const enterText = (key, text) => app => app.enterText(key, text);

export const chooseFile = (key, path) => app => app.chooseFile(key, path);

export const choosePhoto = key => app => app.choosePhoto(key);

export const waitForText = (key, values) => app => app.waitForText(key, values);

export const setOption = (name, value) => async app => {
  await app.waitUntilIdle();
  await setPreviewOption(app.page, name, value);
};

export const goBack = app => app.goBack();

export const dismissSheet = pressControl('common.dismiss');

export const discardForm = async app => {
  await app.pressControl('common.close');
  await app.pressControl('form.discard');
};

export const openActiveEvent = pressRecord('Spring cleanup');
