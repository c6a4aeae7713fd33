import type { FileSystem, Recorder } from '../../src/services/types';
import { writeBlob } from './blobs';

const PROGRESS_INTERVAL_MILLISECONDS = 100;

export function createBrowserRecorder(fileSystem: FileSystem): Recorder {
  let active: { mediaRecorder: MediaRecorder; path: string; timer: number } | null = null;
  return {
    async startRecording(path, onProgress) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const mediaRecorder = new MediaRecorder(stream, { mimeType: 'audio/mp4' });
      const startTime = performance.now();
      mediaRecorder.start();
      const timer = window.setInterval(
        () => onProgress(performance.now() - startTime),
        PROGRESS_INTERVAL_MILLISECONDS,
      );
      active = { mediaRecorder, path, timer };
    },
    async stopRecording() {
      if (active === null) {
        return;
      }
      const { mediaRecorder, path, timer } = active;
      active = null;
      window.clearInterval(timer);
      const { data } = await new Promise<BlobEvent>(resolve => {
        mediaRecorder.ondataavailable = resolve;
        mediaRecorder.stop();
      });
      mediaRecorder.stream.getTracks().forEach(track => track.stop());
      await writeBlob(fileSystem, path, data);
    },
  };
}
