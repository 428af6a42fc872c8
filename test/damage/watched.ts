// The process in which damaged files are used. See watchdog.ts.
import { Worker } from 'node:worker_threads';

import { createEngine } from '@/engine/createEngine';

import { createNodeEnginePorts } from '../../dev/standins/node/ports';
import { printed } from '../support/printedLines';
import { createBench, INPUT } from './uses/bench';
import { putToEveryUse } from './uses/everyUse';

// On a thread of its own, it still runs while the engine is in an endless loop.
const WATCH = `
  const { parentPort, workerData: [mostCpuS, mostMegabytes] } = require('node:worker_threads');
  let start = process.cpuUsage();
  parentPort.on('message', () => (start = process.cpuUsage()));
  setInterval(() => {
    const [cpuS, megabytes] = [process.cpuUsage(start).user / 1e6, process.memoryUsage.rss() / 1e6];
    if (cpuS < mostCpuS && megabytes < mostMegabytes) return;
    require('node:fs').writeSync(2, 'Stopped at ' + cpuS + ' s of CPU and ' + megabytes + ' MB');
    process.kill(process.pid, 'SIGKILL');
  }, 25);`;

const [root, ...caps] = process.argv.slice(2);
const watch = new Worker(WATCH, { eval: true, execArgv: [], workerData: caps.map(Number) });
// The recogniser sees only pictures that the engine has drawn, and takes seconds over each.
const recogniser = { recognise: async () => printed(10, 10, 'Rent is due in May') };
const starting = createNodeEnginePorts(root).then((ports) => ({ ...ports, recogniser }));

process.on('disconnect', () => process.exit());
process.on('message', async (bytes: Uint8Array) => {
  watch.postMessage('next');
  const ports = await starting;
  const bench = createBench(ports, createEngine(ports));
  await ports.files.write(INPUT, bytes);
  await putToEveryUse(bench);
  process.send!(bench.outcome);
});
