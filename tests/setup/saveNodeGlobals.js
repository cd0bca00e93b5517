// The presets replace or patch these globals with React Native's versions, which the Node builds of
// axios and pg cannot use. mockModules.js restores them.
const { FormData, Blob, URL, URLSearchParams, TextDecoder, structuredClone, fetch } = globalThis;

globalThis.nodeGlobals = { Blob, URL, URLSearchParams, TextDecoder, structuredClone, fetch };
globalThis.nodeGlobals.FormData = class extends FormData {};
