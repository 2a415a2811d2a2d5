import {onlineManager} from '@tanstack/react-query';
import {Socket} from 'node:net';
import {Share} from 'react-native';

import {sharing} from '../../services/native/sharing';
import {enterText, launchApp, openTab, pressControl} from '../support/app';
import {createFakeServices} from '../support/fakeServices';

/** Replaces every way to reach the network with one recording function. */
function enterAirplaneMode() {
  const networkCall = jest.fn(() => {
    throw new Error('Network call in airplane mode');
  });
  Object.assign(global, {
    fetch: networkCall,
    XMLHttpRequest: networkCall,
    WebSocket: networkCall,
  });
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(networkCall);
  onlineManager.setOnline(false);
  return networkCall;
}

afterEach(() => jest.mocked(Socket.prototype.connect).mockRestore());

test('check 12: a cleanup is recorded and exported without any network call', async () => {
  const networkCall = enterAirplaneMode();
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'sharedAction'});
  await launchApp({...createFakeServices(), sharing});

  await pressControl('Create');
  await enterText('Name', 'Spring cleanup');
  await pressControl('Save');
  await pressControl('Add section');
  await enterText('Name', 'North cove');
  await pressControl('Save');
  await pressControl('Start cleaning');
  await openTab('Bags');
  await pressControl('Add bag');
  await enterText('Weight', '3.5');
  await enterText('Pieces', '40');
  await pressControl('Save');
  await openTab('Handover');
  await pressControl('Select all ready');
  await enterText('Recipient', 'Municipal crew');
  await pressControl('Confirm handover');
  await openTab('Summary');
  await pressControl('Export');
  await pressControl('Share text report');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/Spring cleanup.*3\.5\skg.*Municipal crew/s),
  });
  expect(networkCall).not.toHaveBeenCalled();
});
