/** Of project files and of the database alike: both hold the same records. */
export const FORMAT_VERSION = 1;
