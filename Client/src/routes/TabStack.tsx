import { type NavigationState, useIsFocused } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import {
  type ComponentType,
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  useContext,
  useDeferredValue,
  useRef,
} from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import Pane from "../components/layout/Pane";
import SplitView from "../components/layout/SplitView";
import Crashed from "../components/states/Crashed";
import NotAvailable from "../components/states/NotAvailable";
import { useViewer } from "../provider/viewer";
import { OnScreenContext } from "../services/api/reads";
import { useScreenFocus } from "../services/screenFocus";
import { DETAIL_SCREENS } from "./detailScreens";
import {
  type Dispatch,
  type Panes,
  PanesContext,
  usePanesOf,
  useSplit,
} from "./panes";
import { type DetailName, DETAILS, type StackParams } from "./screenMap";

const Stack = createStackNavigator<StackParams>();
const ListPanesContext = createContext<Panes | null>(null);

export interface TabStackProps {
  List: ComponentType;
  /** Fills a tablet's right side while no detail is open. Without it, the list takes the room. */
  Idle?: ComponentType;
}

/** A screen that is left hears of it a moment later, so that the tap draws only the one that it opens. */
function WhileFocused({ children }: { children: ReactNode }): ReactElement {
  const tabAwake = useContext(OnScreenContext);
  const focused = useIsFocused() && tabAwake;
  const wasFocused = useDeferredValue(focused);
  return (
    <OnScreenContext value={focused || wasFocused}>{children}</OnScreenContext>
  );
}

const ListSide = memo(function ListSide({ List }: TabStackProps): ReactElement {
  return (
    <PanesContext value={useContext(ListPanesContext)}>
      <WhileFocused>
        <ErrorBoundary FallbackComponent={Crashed}>
          <List />
        </ErrorBoundary>
      </WhileFocused>
    </PanesContext>
  );
});

function Detail({
  route,
}: {
  route: { name: string; params?: object };
}): ReactElement {
  const name = route.name as DetailName;
  const Screen = DETAIL_SCREENS[name] as ComponentType<{
    params?: object;
  }> | null;
  const allowed = DETAILS[name].roles.includes(useViewer().role);
  const frame = useRef<View>(null);
  useScreenFocus(frame);
  return (
    <WhileFocused>
      <View ref={frame} tabIndex={-1} className="flex-1 web:outline-none">
        <ErrorBoundary FallbackComponent={Crashed}>
          {allowed && Screen ? (
            <Screen params={route.params} />
          ) : (
            <Pane title="">
              <NotAvailable />
            </Pane>
          )}
        </ErrorBoundary>
      </View>
    </WhileFocused>
  );
}

function StackLayout({
  List,
  Idle,
  routes,
  dispatch,
  children,
}: TabStackProps & {
  routes: NavigationState["routes"];
  dispatch: Dispatch;
  children: ReactNode;
}): ReactElement {
  const listPanes = usePanesOf(routes, dispatch, "list");
  const detailPanes = usePanesOf(routes, dispatch, "detail");
  // A tab first shows as it was left. Its reads wake straight after that frame.
  const awake = useDeferredValue(useIsFocused());
  return (
    <OnScreenContext value={awake}>
      <ListPanesContext value={listPanes}>
        <PanesContext value={detailPanes}>
          <SplitView
            split={listPanes.split}
            roomy={Idle ? "detail" : "list"}
            detailOpen={listPanes.depth > 0}
            covered={routes.some(
              ({ name }) => DETAILS[name as DetailName]?.wide,
            )}
            list={<ListSide List={List} />}
          >
            {children}
          </SplitView>
        </PanesContext>
      </ListPanesContext>
    </OnScreenContext>
  );
}

/** One stack per tab. On a phone the list is its first screen; on a tablet the list stands beside it. */
export default memo(function TabStack({
  List,
  Idle,
  title,
}: TabStackProps & { title: string }): ReactElement {
  const [split, still] = [useSplit(), useReducedMotion()];
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        title,
        ...((split || still) && { animation: "none" }),
      }}
      layout={({ state, navigation, children }) => (
        <StackLayout
          List={List}
          Idle={Idle}
          routes={state.routes}
          dispatch={navigation.dispatch}
        >
          {children}
        </StackLayout>
      )}
    >
      <Stack.Screen name="List">
        {() =>
          split ? (
            <View className="flex-1 bg-pane">
              {Idle && (
                <WhileFocused>
                  <Idle />
                </WhileFocused>
              )}
            </View>
          ) : (
            <ListSide List={List} />
          )
        }
      </Stack.Screen>
      {(Object.keys(DETAILS) as DetailName[]).map((name) => (
        <Stack.Screen key={name} name={name} component={Detail} />
      ))}
    </Stack.Navigator>
  );
});
