import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createApp } from "../../frontend/app/createApp";
import { deviceServices } from "../../frontend/src/device/deviceServices";
import { browserStandIns } from "./browserStandIns";
import { DemoLogins } from "./DemoLogins";
import { paymentStandIn } from "./paymentStandIn";
import { pushStandIn } from "./pushStandIn";

const device = deviceServices(process.env.EXPO_PUBLIC_SERVER_URL);

registerRootComponent(
  createApp({
    ...device,
    ...browserStandIns,
    push: pushStandIn(device.serverUrl),
    paymentSheet: paymentStandIn(device.serverUrl),
    SignInFooter: DemoLogins,
  }),
);
