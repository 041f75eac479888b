const TIME_PATTERN = /^(\d{1,2})(?:[:.]?([0-5]\d))?(?:([ap])\.?m?\.?)?$/;
const HOURS_BY_WORD: Record<string, string> = { noon: '12', midnight: '0' };

/**
 * Parses a time of day as people type it: "7:30 pm", "7p", "19:30", "0730", "noon". Without AM or PM it is a
 * 24-hour time. Returns minutes after midnight, or null for anything else.
 */
export function parseTime(text: string): number | null {
  const normalizedText = text
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/^(noon|midnight)$/, (word) => HOURS_BY_WORD[word] ?? word);
  const match = TIME_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, hourText, minuteText = '0', meridiem] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (meridiem)
    return hour >= 1 && hour <= 12 ? ((hour % 12) + (meridiem === 'p' ? 12 : 0)) * 60 + minute : null;
  if (hour === 24 && minute === 0) return 0;
  return hour < 24 ? hour * 60 + minute : null;
}
