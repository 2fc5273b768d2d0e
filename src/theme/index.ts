export { bandColors, colors, strengthColors } from './colors';
export { durations, pressedOpacity } from './motion';
export { gutterFor, radius, size, space } from './spacing';
export { fonts, typeScale } from './type';
