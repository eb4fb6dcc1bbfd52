export const FORMAT_NAME = 'mullion-project';
// Increment when a reader of the previous version would misread the file.
export const FORMAT_VERSION = 1;
