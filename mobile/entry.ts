import 'expo-router/entry';
import { defineBackgroundTask } from '@/runtime/backgroundTask';

// The system may start the app for this task alone, and then no screen is ever mounted.
defineBackgroundTask();
