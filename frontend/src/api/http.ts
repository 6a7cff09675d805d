import { create, type AxiosRequestConfig, type AxiosResponse } from "axios";
import type { AppServices } from "../device/services";

const client = create();

export function sendHttp(
  { serverUrl, httpAdapter }: AppServices,
  config: AxiosRequestConfig,
): Promise<AxiosResponse<unknown>> {
  return client.request({ ...config, baseURL: serverUrl, adapter: httpAdapter });
}
