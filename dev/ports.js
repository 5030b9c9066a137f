const PORTS_PER_STACK = 100;

/**
 * `DAYFOLD_STACK` selects one of several isolated development stacks on the same machine.
 * @param {number} stackIndex
 */
function getStackPorts(stackIndex) {
  const offset = stackIndex * PORTS_PER_STACK;
  return { api: 8000 + offset, emulators: 8025 + offset, preview: 5173 + offset };
}

module.exports = { getStackPorts };
