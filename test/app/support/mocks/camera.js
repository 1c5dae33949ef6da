import { writeFile } from './fileSystem';

export const Camera = 'Camera';
export const CommonResolutions = { FHD_4_3: { width: 1440, height: 1920 } };

export const photoOutput = {
  capturePhotoToFile: jest.fn(async () => {
    const filePath = '/temporary/VisionCamera_1.jpg';
    await writeFile(filePath, 'captured photo');
    return { filePath };
  }),
};

export const usePhotoOutput = jest.fn(() => photoOutput);
