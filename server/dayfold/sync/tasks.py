from dayfold.tasks import PeriodicTask, Task

TASKS: list[Task | PeriodicTask] = []
