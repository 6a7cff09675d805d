// Loading the app takes Jest seconds for each test file, so its suites share this one.
import "./suites/screens";
import "./suites/offline";
import "./suites/lock";
import "./suites/calendar";
import "./suites/quickActions";
