const SAMPLE_RATE = 8000
const HEADER_BYTE_COUNT = 44
const FREQUENCY_HERTZ = 440

/** A quiet tone as an 8-bit mono WAV file. */
export function createToneWav(durationSeconds: number): Buffer {
  const sampleCount = durationSeconds * SAMPLE_RATE
  const wav = Buffer.alloc(HEADER_BYTE_COUNT + sampleCount)
  wav.write("RIFF")
  wav.writeUInt32LE(wav.length - 8, 4)
  wav.write("WAVEfmt ", 8)
  wav.writeUInt32LE(16, 16) // Length of the format chunk
  wav.writeUInt16LE(1, 20) // PCM
  wav.writeUInt16LE(1, 22) // Channels
  wav.writeUInt32LE(SAMPLE_RATE, 24)
  wav.writeUInt32LE(SAMPLE_RATE, 28) // Bytes per second
  wav.writeUInt16LE(1, 32) // Bytes per sample
  wav.writeUInt16LE(8, 34) // Bits per sample
  wav.write("data", 36)
  wav.writeUInt32LE(sampleCount, 40)
  for (let index = 0; index < sampleCount; index++)
    wav[HEADER_BYTE_COUNT + index] =
      128 + 12 * Math.sin((2 * Math.PI * FREQUENCY_HERTZ * index) / SAMPLE_RATE)
  return wav
}
