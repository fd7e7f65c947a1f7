import { AppRegistry } from 'react-native';

import { name as componentName } from '../../app.json';
import { createFakeServices } from '../../dev/fakes/createFakeServices';

const mockServices = createFakeServices({ timeZone: 'Europe/London', platform: 'android' });
const onAction = jest.spyOn(mockServices.notifier, 'onAction');

jest.mock('../../src/device/createDeviceServices', () => ({
  createDeviceServices: () => mockServices,
}));

beforeAll(() => {
  jest.useFakeTimers();
  jest.requireActual('../../index');
});

test('registers the component that both native projects start', () => {
  expect(AppRegistry.getAppKeys()).toContain(componentName);
});

test('listens for notification actions before anything renders', () => {
  expect(onAction).toHaveBeenCalledTimes(1);
});
