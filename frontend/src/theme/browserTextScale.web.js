// Sizes reach the browser in pixels, which ignore its text-size setting unless they are scaled.
export default parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
