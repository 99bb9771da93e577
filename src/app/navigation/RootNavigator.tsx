import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ExportScreen } from '../../features/export/screens/ExportScreen';
import { LineAnalysisScreen } from '../../features/lines/screens/LineAnalysisScreen';
import { LineBuilderScreen } from '../../features/lines/screens/LineBuilderScreen';
import { LinesScreen } from '../../features/lines/screens/LinesScreen';
import { StationEditorScreen } from '../../features/lines/screens/StationEditorScreen';
import { RebalancingScreen } from '../../features/rebalancing/screens/RebalancingScreen';
import { RecorderScreen } from '../../features/recorder/screens/RecorderScreen';
import { RevisionComparisonScreen } from '../../features/results/screens/RevisionComparisonScreen';
import { StandardTimeScreen } from '../../features/results/screens/StandardTimeScreen';
import { StudyResultsScreen } from '../../features/results/screens/StudyResultsScreen';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen';
import { SimulationScreen } from '../../features/simulation/screens/SimulationScreen';
import { StudiesScreen } from '../../features/studies/screens/StudiesScreen';
import { StudyEditorScreen } from '../../features/studies/screens/StudyEditorScreen';
import { BoundaryEditorScreen } from '../../features/video-marker/screens/BoundaryEditorScreen';
import { VideoMarkerScreen } from '../../features/video-marker/screens/VideoMarkerScreen';
import type { RouteParams } from '../../shared/navigation/routes';
import { useColors } from '../../shared/theme/ThemeContext';
import { useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/types';

const Stack = createNativeStackNavigator<RouteParams>();

/** An open recording returns to its recorder. */
function getInitialState({ recording }: RootState): InitialState | undefined {
  return recording
    ? {
        routes: [
          { name: 'Studies' },
          { name: 'Recorder', params: { studyId: recording.studyId } },
        ],
      }
    : undefined;
}

export function RootNavigator(): ReactElement {
  const { isDark, background } = useColors();
  const appStore = useAppStore();
  const isMotionReduced = useReducedMotion();
  const [initialState] = useState(() => getInitialState(appStore.getState()));
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [isDark, background]);

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // A back swipe from anywhere on the screen would compete with the charts and the cycles table.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'none' : 'slide_from_right',
        }}
      >
        <Stack.Group
          screenOptions={{ animation: 'none', gestureEnabled: false }}
        >
          <Stack.Screen name="Studies" component={StudiesScreen} />
          <Stack.Screen name="Lines" component={LinesScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Group>
        {/* The back gesture would take touches from the timing buttons and the scrub bar. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="Recorder" component={RecorderScreen} />
          <Stack.Screen name="VideoMarker" component={VideoMarkerScreen} />
          <Stack.Screen
            name="BoundaryEditor"
            component={BoundaryEditorScreen}
          />
        </Stack.Group>
        <Stack.Screen name="StudyEditor" component={StudyEditorScreen} />
        <Stack.Screen name="StudyResults" component={StudyResultsScreen} />
        <Stack.Screen name="StandardTime" component={StandardTimeScreen} />
        <Stack.Screen
          name="RevisionComparison"
          component={RevisionComparisonScreen}
        />
        <Stack.Screen name="LineBuilder" component={LineBuilderScreen} />
        <Stack.Screen name="StationEditor" component={StationEditorScreen} />
        <Stack.Screen name="LineAnalysis" component={LineAnalysisScreen} />
        <Stack.Screen name="Rebalancing" component={RebalancingScreen} />
        <Stack.Screen name="Simulation" component={SimulationScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
