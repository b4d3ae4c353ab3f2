// Takes Gradle's wrapper from React Native's Gradle plugin, so that no binary lies in the repository.
import { copyFileSync } from 'node:fs';

const plugin = import.meta.resolve('@react-native/gradle-plugin/package.json');

for (const file of ['gradlew', 'gradlew.bat', 'gradle/wrapper/gradle-wrapper.jar']) {
  copyFileSync(new URL(file, plugin), new URL(`../android/${file}`, import.meta.url));
}
