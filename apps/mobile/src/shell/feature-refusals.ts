// Screens load lazily, but a queued action's refusal can show on any of them: every feature's words are needed at start.
const files = require.context('../features', true, /\/refusals\.ts$/);
for (const name of files.keys()) files(name);
