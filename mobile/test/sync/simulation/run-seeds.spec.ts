import { execFileSync } from 'node:child_process';

it('runs in plain Node, because the data layer does not import react-native', () => {
  const output = execFileSync(
    process.execPath,
    ['--import=tsx', '--conditions=daybyday-source', require.resolve('./run-seeds')],
    { encoding: 'utf8', env: { SIMULATION_SEED_COUNT: '1' } },
  );

  expect(output).toContain('failures: 0');
});
