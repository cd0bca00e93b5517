import { writeGeneratedFiles } from './generatedFiles';
import { runScript } from './runScript';

runScript(writeGeneratedFiles);
