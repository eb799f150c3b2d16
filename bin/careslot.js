#!/usr/bin/env node
import { join } from 'node:path';
import { findNode, handOver, isClone, prepare, root } from './launcher.js';

const node = findNode();
if (isClone) prepare(node);
handOver(node, [join(root, 'dist', 'main.js'), ...process.argv.slice(2)]);
