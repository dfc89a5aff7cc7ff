import { checkModules } from './native/checkModules';
import { checkAndroid, checkIos } from './native/checkProjects';
import { prebuild } from './native/prebuild';
import { runCommand } from './runCommand';

runCommand(async () => {
  checkModules();
  console.log('The Swift and Kotlin parse, are linked, and agree with their TypeScript');

  const project = prebuild();
  checkIos(project);
  await checkAndroid(project);
  console.log('Info.plist, the privacy manifest and the Android manifest ask only for what we use');
});
