import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { SheetFrame } from '../components/SheetFrame';
import type { SheetParamList, SheetRoutes } from './routes';
import { convertRoutes } from './sheets/convertRoutes';
import { favouritesRoutes } from './sheets/favouritesRoutes';
import { historyRoutes } from './sheets/historyRoutes';
import { receiveRoutes } from './sheets/receiveRoutes';
import { sendRoutes } from './sheets/sendRoutes';
import { settingsRoutes } from './sheets/settingsRoutes';
import { topUpRoutes } from './sheets/topUpRoutes';

const Stack = createNativeStackNavigator<SheetParamList>();

const routes: SheetRoutes<SheetParamList> = {
  ...sendRoutes,
  ...receiveRoutes,
  ...convertRoutes,
  ...favouritesRoutes,
  ...topUpRoutes,
  ...historyRoutes,
  ...settingsRoutes,
};

const routeNames = Object.keys(routes) as (keyof SheetParamList)[];

function renderRoute<Name extends keyof SheetParamList>(name: Name): ReactNode {
  const { getComponent, options } = routes[name];
  return <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />;
}

/** Every job shares one stack, so that one job can lead to another inside the same sheet. */
export function SheetNavigator(): ReactNode {
  return (
    <SheetFrame>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {routeNames.map(renderRoute)}
      </Stack.Navigator>
    </SheetFrame>
  );
}
