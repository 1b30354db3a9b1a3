export const mapColors = {
  light: {
    land: '#F3EEE8',
    building: '#EBE4DC',
    street: '#FFFFFF',
    highway: '#FBE3B1',
    park: '#D3EBCB',
    water: '#BFE0F7',
    label: '#57534E',
    circleFill: '#4F46E512',
    circleStroke: '#4F46E566',
  },
  dark: {
    land: '#162032',
    building: '#1B273C',
    street: '#2A374B',
    highway: '#465470',
    park: '#173A35',
    water: '#12304F',
    label: '#94A3B8',
    circleFill: '#818CF81A',
    circleStroke: '#818CF880',
  },
};

export type MapColors = typeof mapColors.light;
