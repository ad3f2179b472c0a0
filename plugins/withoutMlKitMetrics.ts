import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PACKAGE = 'com.google.android.datatransport.runtime';

export const METRICS_SERVICES = [
  `${PACKAGE}.backends.TransportBackendDiscovery`,
  `${PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
export const METRICS_RECEIVERS = [
  `${PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

interface Component {
  $: { 'android:name': string };
}

/** Replaces existing entries, because prebuild runs again on the manifest that it wrote. */
function markAsRemoved(components: Component[], names: string[]): Component[] {
  return [
    ...components.filter((component) => !names.includes(component.$['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
}

/** Removes the components through which ML Kit uploads usage metrics to Google. */
const withoutMlKitMetrics: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = markAsRemoved(application.service ?? [], METRICS_SERVICES);
    application.receiver = markAsRemoved(application.receiver ?? [], METRICS_RECEIVERS);
    return manifestConfig;
  });

export default withoutMlKitMetrics;
