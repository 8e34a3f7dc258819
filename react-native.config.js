module.exports = {
  assets: ['./fonts/'],
};
