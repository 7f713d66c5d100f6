import { checkProjectFile } from '@/core/files/projectFile';
import { finish } from '@/core/files/steps';

/** The project in a file's text. Throws where the app would refuse the file. */
export const readProject = (text) => finish(checkProjectFile(new TextEncoder().encode(text))).project;
