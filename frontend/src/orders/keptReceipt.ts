import AsyncStorage from "@react-native-async-storage/async-storage";

export interface PaidOrder {
  studioId: string;
  orderId: string;
  receipt: string;
}

export interface KeptReceipt {
  read(): Promise<PaidOrder | null>;
  keep(paid: PaidOrder): Promise<void>;
  forget(): Promise<void>;
}

/** Holds a receipt on the device until the server has it, as it is the only link between a charge and its order. */
export function keptReceipt(userId: string, studioId: string): KeptReceipt {
  const key = `receipt:${userId}:${studioId}`;
  return {
    read: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? "null"),
    keep: (paid) => AsyncStorage.setItem(key, JSON.stringify(paid)),
    forget: () => AsyncStorage.removeItem(key),
  };
}
