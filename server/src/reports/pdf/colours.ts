// The app's colours, for paper.
export const inks = { text: '#141A1F', secondary: '#505A62', line: '#D5DAD9', paper: '#FFFFFF' };
export const tones = {
  neutral: { ink: '#55606B', tint: '#F3F5F4' },
  green: { ink: '#0F6B4F', tint: '#E1EFE9' },
  amber: { ink: '#A1490A', tint: '#FAEBDD' },
  red: { ink: '#B42318', tint: '#FBEAE8' },
};
export const sideInks = { contractor: tones.green.ink, customer: '#6D35C9' };
