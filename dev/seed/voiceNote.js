import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

const SAMPLE_RATE = 44_100;
const FRAME_SECONDS = 1024 / SAMPLE_RATE;
const SILENT_FRAME = Uint8Array.of(0x00, 0xc8, 0x00, 0x80, 0x23, 0x80);
const DECODER_CONFIG = {
  codec: 'mp4a.40.2',
  sampleRate: SAMPLE_RATE,
  numberOfChannels: 1,
  // The AudioSpecificConfig of AAC-LC at 44.1 kHz in mono.
  description: Uint8Array.of(0x12, 0x08),
};

/** Resolves to silent AAC in MP4, the format that phones record, accurate to one 23 ms frame. */
export async function createVoiceNote(durationSeconds) {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  await output.start();
  const frameCount = Math.round(durationSeconds / FRAME_SECONDS);
  for (let index = 0; index < frameCount; index += 1) {
    const packet = new EncodedPacket(SILENT_FRAME, 'key', index * FRAME_SECONDS, FRAME_SECONDS);
    await source.add(packet, { decoderConfig: DECODER_CONFIG });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
