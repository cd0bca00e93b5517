module.exports = async function stopSharedBackend() {
  await globalThis.backend?.stop();
};
