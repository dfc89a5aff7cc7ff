export interface Reading {
  written: string;
  spoken: string;
}

export function withReading(text: string, reading: Reading | null): string {
  return reading ? text.replaceAll(reading.written, reading.spoken) : text;
}
