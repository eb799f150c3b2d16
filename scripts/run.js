// Runs one of the project's scripts on a suitable Node, once everything is installed and built.
import { findNode, handOver, prepare, root, scriptArguments } from '../bin/launcher.js';

const [script, ...args] = process.argv.slice(2);
const node = findNode();
prepare(node, { installing: script === undefined });
if (script) handOver(node, [...scriptArguments(script), ...args], root);
