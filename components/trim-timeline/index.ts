export { Filmstrip } from './filmstrip';
export { FramePicker } from './frame-picker';
export { FrameStepper, TrimSteppers } from './frame-stepper';
export { HANDLE_WIDTH } from './trim-handle';
export { TrimTimeline } from './trim-timeline';
export { useFrameDuration } from './use-frame-duration';
export { useTrimPlayer } from './use-trim-player';
export { VideoFrame } from './video-frame';
