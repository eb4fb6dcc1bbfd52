import {createNativeServices} from 'services/createNativeServices';

import {createTestServices} from '../support/createTestServices';

const mockLoadedExportLibraries = [];

jest.mock('react-native-html-to-pdf', () =>
  mockLoadedExportLibraries.push('react-native-html-to-pdf'),
);
jest.mock('react-native-share', () =>
  mockLoadedExportLibraries.push('react-native-share'),
);

// Importing any of these libraries requires its native module.
jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/tmp',
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-nitro-sqlite', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('evaluates no export library', () => {
  createNativeServices();

  expect(mockLoadedExportLibraries).toEqual([]);
});

test('has a fake for every adapter member', () => {
  const fakeServices = createTestServices();

  const missingMembers = Object.entries(createNativeServices())
    // The sync store has its own contract suite.
    .filter(([serviceName]) => serviceName !== 'syncStore')
    .flatMap(([serviceName, service]) =>
      Object.keys(service)
        .filter(member => !(member in fakeServices[serviceName]))
        .map(member => `${serviceName}.${member}`),
    );
  expect(missingMembers).toEqual([]);
});
