// Node loads this ahead of the built command, which itself has no way to move its clock.
const realNow = Date.now;
let offset = Number(process.env.CLOCK_OFFSET);

// The server's one clock is Date.now. Its scheduler ticks on `new Date()`, which stays real.
Date.now = () => realNow() + offset;

process.on('message', (newOffset) => {
  offset = newOffset;
  process.send('moved');
});
process.channel.unref();
