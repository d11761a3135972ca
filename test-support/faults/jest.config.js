const { projects, workerThreads } = require('../../jest.config');

const SEEDS = [1, 2];
const SEQUENCE_COUNT = 10_000;

const nodeProject = projects.find((project) => project.displayName === 'node');

/** The long run of the model-based test: one worker for each seed. */
module.exports = {
  projects: SEEDS.map((seed) => ({
    ...nodeProject,
    displayName: `seed ${seed}`,
    rootDir: `${__dirname}/../..`,
    testMatch: ['**/faultModel.test.ts'],
    globals: { faultRun: { seed, numRuns: SEQUENCE_COUNT / SEEDS.length } },
  })),
  maxWorkers: SEEDS.length,
  workerThreads,
};
