const { projects, workerThreads } = require('../../jest.config');

const { testEnvironment, transform, transformIgnorePatterns } = projects.find(
  (project) => project.displayName === 'node',
);

module.exports = {
  testMatch: ['**/*.vectors.ts'],
  testEnvironment,
  transform,
  transformIgnorePatterns,
  workerThreads,
};
