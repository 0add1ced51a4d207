/** The zone of every test and screenshot. It has daylight saving time and differs from UTC. */
module.exports = "America/New_York";
