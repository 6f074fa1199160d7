import { probe } from './probe';

void probe(process.argv.slice(2), process.env.HOSTKEEL_SECRET).then((output) =>
  process.stdout.write(`${JSON.stringify(output)}\n`, () => process.exit(output.ok ? 0 : 1)),
);
