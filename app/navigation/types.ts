import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { OrderStatus, ProductFilter, ThreadStatus } from '@/api';

export type TabParamList = {
  Dashboard: undefined;
  Orders: { status: OrderStatus };
  Products: { filter: ProductFilter };
  Inquiries: { status: ThreadStatus };
  Settings: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  Register: undefined;
  ForgotPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParamList>;
  OrderDetail: { orderId: string };
  NewOrder: undefined;
  OrdersByBalance: { balance: 'due' | 'refundDue' };
  Payments: undefined;
  Reports: undefined;
  ProductEditor: { productId?: string; templateProductId?: string };
  StockHistory: { productId: string };
  Thread: { threadId: string };
  Notifications: undefined;
  EditShop: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
