import { spawnSync } from 'node:child_process';

function brokenRules(file, source) {
  const command = ['eslint', '--stdin', '--stdin-filename', file, '--format', 'json'];
  const { stdout } = spawnSync('npx', command, { input: `import '${source}';`, encoding: 'utf8' });
  return JSON.parse(stdout)[0].messages.map(({ ruleId }) => ruleId);
}

test.each([
  ['src/components/ui/deep/X.js', '../../../store/hooks.js', ['import/no-restricted-paths']],
  ['src/screens/day/X.js', '../../services/device.js', ['import/no-restricted-paths']],
  ['core/domain/prayer/X.js', '../../../src/components/theme.js', ['import/no-restricted-paths']],
  ['core/domain/prayer/X.js', 'react', ['no-restricted-imports']],
  ['src/screens/day/X.js', '../../store/hooks.js', []],
])('%s importing %s breaks %j', (file, source, rules) => {
  expect(brokenRules(file, source)).toEqual(rules);
});
