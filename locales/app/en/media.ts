export const media = {
  error: {
    notVideo: 'This file is not a video that Sidelight can read. Choose an MP4 or MOV video.',
    missing: 'The video file is missing. Add the take again.',
    truncated: 'This video is incomplete or damaged. Copy or record it again.',
    undecodable: 'This phone can’t read this video’s format ({{codec}}). Convert it to H.264 MP4 and try again.',
    tooLarge: 'This video is too large. A take can be up to {{maxGigabytes}} GB.',
    tooLong: 'This video is too long. A take can be up to {{maxMinutes}} minutes.',
    resolutionTooHigh: 'This video’s resolution is too high. A take can be up to 4K.',
    sizeLimit:
      'This video won’t fit in {{maxMegabytes}} MB and still look good. Trim it to {{duration}} or raise the limit.',
    encoderUnavailable: 'This phone could not create the video. Close other apps and try again.',
    unsupportedSystem: 'Video tools need newer system software. Update your phone and try again.',
    interrupted: 'Your phone stopped the video work. Keep Sidelight open and try again.',
  },
};
