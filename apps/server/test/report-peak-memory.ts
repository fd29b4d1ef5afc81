// Preloaded with `--import`. Prints the process's peak resident size in kilobytes when it exits.
process.on('exit', () => console.log(process.resourceUsage().maxRSS));
