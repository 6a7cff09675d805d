import { registerRootComponent } from "expo";
import { createApp } from "./app/createApp";
import { deviceServices } from "./src/device/deviceServices";

registerRootComponent(createApp(deviceServices()));
