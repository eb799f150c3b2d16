// Plain JavaScript, because it runs before anything is installed or built, on any Node from 20 on.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { constants, homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const PINNED_NODE = '24.16.0';
const isWindows = process.platform === 'win32';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** A clone has the sources, and an installed package only what was built from them. */
export const isClone = existsSync(join(root, 'scripts', 'build.ts'));

/** Runs a set-up step. Its output goes to stderr, so that stdout stays the command's own. */
function step(command, args, options) {
  return (
    spawnSync(command, args, {
      cwd: root,
      stdio: ['ignore', 2, 2],
      shell: isWindows && command === 'npm',
      ...options,
    }).status === 0
  );
}

function fail(message) {
  console.error(message);
  process.exit(1);
}

/** An npm that runs us passes on its own settings, such as --global or --omit=dev, which are not meant for ours. */
const withoutNpmFlags = (env) =>
  Object.fromEntries(
    Object.entries(env).filter(
      ([name]) => !/^npm_config_(global|location|prefix|omit|dry_run|install_links)$/i.test(name),
    ),
  );

function fetchNode(folder) {
  console.error(
    `Careslot needs Node 22.13 or later, and this is ${process.version}. Putting Node 24 in ${folder}`,
  );
  const draft = `${folder}.${process.pid}`;
  mkdirSync(dirname(folder), { recursive: true });
  const fetched =
    step('micromamba', [
      'create',
      '--yes',
      '--quiet',
      '--prefix',
      draft,
      '--override-channels',
      '--channel',
      'conda-forge',
      'nodejs=24',
    ]) ||
    step('npm', ['install', '--prefix', draft, '--ignore-scripts=false', `node@${PINNED_NODE}`], {
      env: withoutNpmFlags(process.env),
    });
  if (!fetched) fail('Node 24 could not be fetched. Install it, and run this again.');
  if (existsSync(folder)) rmSync(draft, { recursive: true });
  else renameSync(draft, folder);
}

/** The running Node if it is new enough, or else one from the cache. */
export function findNode() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major > 22 || (major === 22 && minor >= 13)) return process.execPath;
  const folder = join(process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'careslot', 'node-24');
  if (!existsSync(folder)) fetchNode(folder);
  const name = isWindows ? 'node.exe' : 'node';
  const node = [
    join(folder, 'bin', name),
    join(folder, name),
    join(folder, 'node_modules', 'node', 'bin', name),
  ].find(existsSync);
  return node ?? fail(`${folder} holds no Node. Delete it, and run this again.`);
}

const envFor = (node) => ({
  ...process.env,
  PATH: [dirname(node), join(root, 'node_modules', '.bin'), process.env.PATH].join(delimiter),
});

export const scriptArguments = (path) => ['--import', 'tsx', join(root, path)];

/** Installs and builds whatever is missing or stale. */
export function prepare(node, { installing = false } = {}) {
  const installed = join(root, 'node_modules', '.package-lock.json');
  const hasTools = existsSync(join(root, 'node_modules', 'vite'));
  const isCurrent = () =>
    existsSync(installed) && statSync(installed).mtimeMs >= statSync(join(root, 'package-lock.json')).mtimeMs;
  if (!hasTools || !(installing || isCurrent())) {
    console.error('Installing dependencies');
    const env = withoutNpmFlags(envFor(node));
    if (!step('npm', ['ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund'], { env }))
      fail('The install failed.');
  }
  if (!step(node, scriptArguments('scripts/build.ts'), { env: envFor(node) })) fail('The build failed.');
}

/** Hands over to another Node. The IPC channel lets it notice when this process is killed. */
export function handOver(node, args, cwd) {
  const child = spawn(node, ['--disable-warning=ExperimentalWarning', ...args], {
    cwd,
    stdio: ['inherit', 'inherit', 'inherit', 'ipc'],
    env: envFor(node),
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));

  // npm passes on no SIGKILL, so losing our parent is the only sign of one.
  const parent = process.ppid;
  if (process.env.npm_lifecycle_event)
    setInterval(() => process.ppid !== parent && child.kill(), 250).unref();
}
